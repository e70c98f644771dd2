import "./src/i18n/pluralRules";
import "expo-router/entry";
