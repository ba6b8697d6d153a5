// A preview fills its panel and cuts off the rest of the frame. What it cuts off must not be read.

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Part = Point & Size;

/** The side of the white frame, as a percentage of the panel's height. */
export const AIM_PERCENT = 64;

function middleOf(whole: Size, width: number, height: number): Part {
  return { x: (whole.width - width) >> 1, y: (whole.height - height) >> 1, width, height };
}

/** The middle of `frame` that is seen when it covers `panel`, in whole pixels of the frame. */
export function shownPart(frame: Size, panel: Size): Part {
  const scale = Math.max(panel.width / frame.width, panel.height / frame.height);
  return middleOf(frame, Math.round(panel.width / scale), Math.round(panel.height / scale));
}

/** What lies inside the white frame, of the picture that is shown. */
export function aimedPart(shown: Size): Part {
  const side = Math.ceil((shown.height * AIM_PERCENT) / 100);
  return middleOf(shown, Math.min(side, shown.width), side);
}

/** Whether a code is known to lie wholly in the panel, given its corners in the panel's points. */
export function isShown(corners: Point[], { width, height }: Size): boolean {
  const inside = ({ x, y }: Point): boolean => x >= 0 && y >= 0 && x <= width && y <= height;
  return corners.length > 0 && corners.every(inside);
}
