export const colors = {
  page: "#131313",
  topBar: "#090B18",
  topBarRule: "#262037",
  tabBar: "#000000",
  panel: "#111214",
  row: "#17181C",
  card: "#2A2A2A",
  field: "#1C1B1B",
  border: "#353534",
  violetBorder: "#3A3246",
  fieldBorder: "#777184",
  cardRule: "#494455",
  heading: "#FFFFFF",
  text: "#E5E2E1",
  secondary: "#CAC3D8",
  hint: "#948EA1",
  brand: "#7C4DFF",
  wordmark: "#A270FF",
  violet: "#CDBDFF",
  violetTint: "#1E1A28",
  action: "#EAEA00",
  onAction: "#1D1D00",
  danger: "#FFD3DD",
  dangerTint: "#2A1C24",
  dangerBorder: "#6A4456",
  blue: "#9FD9FF",
  blueTint: "#1B2631",
  amber: "#FFD28A",
  amberTint: "#312114",
  successToast: "#34D399",
  warningToast: "#FBBF24",
  errorToast: "#FB7185",
  infoToast: "#38BDF8",
  onToast: "#0B0B0C",
  /** Behind pictures, so that dark lines on transparency show. */
  paper: "#FFFFFF",
  scrim: "#000000A6",
  clear: "#00000000",
} as const;

export type ColorName = keyof typeof colors;

/** By the highlighter's kinds, on `row`. */
export const codeColors = {
  keyword: colors.violet,
  string: colors.successToast,
  literal: colors.amber,
  comment: colors.hint,
  name: colors.blue,
  type: "#F0ABFC",
  inserted: colors.successToast,
  deleted: colors.errorToast,
} as const;

/** Darker at the end than the model's, so that white text keeps its contrast. */
export const welcomeGradient = ["#4D52B5", "#6443BE", "#724BCE"] as const;

export const radii = { panel: 28, toast: 24, button: 18, row: 16, card: 12, pill: 999 } as const;

export const sizes = {
  topBar: 64,
  tabBar: 72,
  button: 56,
  writeButton: 64,
  touch: 44,
  gutter: 16,
  column: 720,
} as const;
