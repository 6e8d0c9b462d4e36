import { splitTerms } from '../../text/patterns';

export const PASSCODE_LABELS = splitTerms(`
  passcode, pass code, password, pwd, pw, pass, kenncode, kennung, 密码, 口令
`);
