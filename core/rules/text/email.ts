import { plainText } from './codes';

const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]{0,61}[\p{L}\p{M}\p{N}])?`;
/** HTML's rule, but with a domain in any script. */
const ADDRESS = new RegExp(String.raw`^[\w.!#$%&'*+/=?^\x60{|}~-]+@${LABEL}(?:\.${LABEL})*$`, 'u');

export const cleanEmail = (typed: string): string => plainText(typed).toLowerCase();

export const isEmail = (typed: string): boolean => ADDRESS.test(cleanEmail(typed));
