/** A phone reads a list's cells in the order that they are drawn, so FlashList's own cell serves. */
export const ListCell = undefined;
