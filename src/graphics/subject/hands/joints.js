// Indexes into the 21 joints of MediaPipe's hand.

export const WRIST = 0;
export const MIDDLE_KNUCKLE = 9;
export const THUMB = [1, 2, 3, 4];
/** From the thumb to the little finger, each from its base to its tip. */
export const FINGERS = [THUMB, [5, 6, 7, 8], [9, 10, 11, 12], [13, 14, 15, 16], [17, 18, 19, 20]];
