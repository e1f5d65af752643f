// Shapes are SVG text on a 100 by 100 canvas whose x runs from -50 to 50, so that mirroring is a flip.

export const INK = "#1E1630";
export const WHITE = "#FFFFFF";

export function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function solid(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-linejoin="round"/>`;
}

export function line(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function moved(transform: string, shapes: string): string {
  return `<g transform="${transform}">${shapes}</g>`;
}

export function mirrored(shapes: string): string {
  return shapes + moved("scale(-1 1)", shapes);
}

export function pick<Option>(options: readonly Option[], choice: number): Option {
  return options[choice] as Option;
}
