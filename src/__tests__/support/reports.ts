import { parse } from "papaparse";
import { createRecords } from "@/lib/records/records";
import { reportCsv } from "@/lib/report/csv";
import { buildReport } from "@/lib/report/report";
import { monthOf } from "@/lib/time/days";
import { wallMinute } from "@/lib/time/span";
import { aDataset } from "./builders";

/** A report and its files. It is of March 2027, long after, unless the options say otherwise. */
export function reportOn(data, options = {}) {
  const { range = monthOf("2027-03-01"), role = null, at = "2028-01-01T00:00" } = options;
  const records = createRecords(aDataset(data));
  const report = buildReport(records, { range, role, now: wallMinute(new Date(at)) });
  const csv = (kind, decimalComma = false) => {
    const { name, pieces } = reportCsv(kind, { records, report, rows: report.rows, decimalComma });
    const text = [...pieces].join("");
    const delimiter = decimalComma ? ";" : ",";
    return {
      name,
      text,
      lines: parse(text, { header: true, skipEmptyLines: true, delimiter }).data,
    };
  };
  return { ...report, records, csv };
}
