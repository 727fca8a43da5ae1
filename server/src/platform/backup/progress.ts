export type Progress = (stage: string, done: number, total: number) => void;
