export { numbersIn } from "@orbit/contract/phone";
export { readOwnNumber } from "@orbit/contract/typed-number";
