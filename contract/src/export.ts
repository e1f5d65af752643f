export const EXPORTS_PER_HOUR = 5;

export function exportFileName(username: string, time: number): string {
  return `tenvotes-${username}-${new Date(time).toISOString().slice(0, 10)}.zip`;
}
