export interface Sprite {
  name: string;
  /** In density-independent pixels. */
  width: number;
  height: number;
  /** SVG elements. They may use `filter="url(#shadow)"`. */
  body: string;
  /** For a sprite that stretches around text: the horizontal and vertical size of its border. */
  textInset?: {x: number; y: number};
  /** The alpha channel is a signed distance field, which lets the style colour the sprite. */
  isSdf?: boolean;
}

/** A square sprite whose `body` is drawn around the origin. */
export function createCenteredSprite(name: string, size: number, body: string): Sprite {
  const centeredBody = `<g transform="translate(${size / 2} ${size / 2})">${body}</g>`;
  return {name, width: size, height: size, body: centeredBody};
}
