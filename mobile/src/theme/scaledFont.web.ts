/** A browser's text size scales rem and not px. react-native-web takes either; its types say number. */
export const scaledFont = (points: number) => `${points / 16}rem` as unknown as number;

export const scaledLength = (points: number) => scaledFont(points);
