declare module "react-native-web/dist/exports/createElement" {
  /** Documented as `unstable_createElement`. */
  export default function createElement(tag: string, props: object): import("react").ReactElement;
}
