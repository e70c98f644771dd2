import { en } from "@/i18n/catalogues/en";
import { CATALOGUE_LOADERS } from "@/i18n/languages";
import { LANGUAGES } from "@/lib/records/model";

function flatten(tree, path = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : flatten(value, `${path}${key}.`)
  );
}

const english = new Map(flatten(en));
const placeholders = text => [...new Set(text.match(/{{.*?}}/g))].sort().join(" ");

/** Each key that a language must have, with the English texts whose placeholders it may follow. */
function wantedIn(language) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  return new Map(
    [...english].flatMap(([key, text]) => {
      if (key.endsWith("_one")) return [];
      if (!key.endsWith("_other")) return [[key, [text]]];
      const keys = forms.map(form => key.replace(/other$/, form));
      return keys.map(plural => [plural, [text, english.get(plural) ?? text]]);
    })
  );
}

test.each(LANGUAGES)(
  "%s has every key, plural form and placeholder, and nothing else",
  async language => {
    const texts =
      language === "en" ? english : new Map(flatten((await CATALOGUE_LOADERS[language]()).default));
    const wanted = wantedIn(language);
    expect([...texts.keys()].sort()).toEqual([...wanted.keys()].sort());
    const faulty = [...texts].filter(
      ([key, text]) =>
        text.trim() === "" || !wanted.get(key).map(placeholders).includes(placeholders(text))
    );
    expect(faulty).toEqual([]);
  }
);
