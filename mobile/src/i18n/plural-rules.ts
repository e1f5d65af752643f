// Hermes has no Intl.PluralRules, and i18next needs it before it starts.
import "intl-pluralrules";
