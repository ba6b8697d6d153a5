// A preview fills its panel and cuts off the rest of the frame. What it cuts off must not be read.

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** The middle of `frame` that is seen when it covers `panel`, in whole pixels of the frame. */
export function shownPart(frame: Size, panel: Size): Point & Size {
  const scale = Math.max(panel.width / frame.width, panel.height / frame.height);
  const width = Math.round(panel.width / scale);
  const height = Math.round(panel.height / scale);
  return { x: (frame.width - width) >> 1, y: (frame.height - height) >> 1, width, height };
}

/** Whether a code lies wholly in the panel, given its corners in the panel's own points. */
export function isShown(corners: Point[], { width, height }: Size): boolean {
  return corners.every(({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height);
}
