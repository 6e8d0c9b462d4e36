import { createTextCandidate, type Invitation } from '../../invitation';
import { getContextWeights, WEIGHT, type ContextRules } from '../../ranking/contextRules';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { findMatches, regex } from '../../text/patterns';
import { LINK_MASK, maskSpans } from '../../text/spans';
import { LABEL_GAP, removeReplacedDetails } from '../meetingId/extractMeetingId';
import { REPLACEMENT_RULES } from '../meetingUrl/extractMeetingUrl';
import { PASSCODE_LABELS } from './passcodeTerms';

/** `Passcode: r8$Kq2`, `密码1205` */
const LABELED_PASSCODE = regex`
  ${PASSCODE_LABELS}${LABEL_GAP}(?=(?<value>[\w@$*][\w!@#$%^&*+=?.-]{1,30}[\w!@#$%*+=]))`;

const PASSCODE_RULES: ContextRules = {
  /** `Passcode: ‹otters›` */
  afterColon: { before: regex`:\s{0,2}`, after: regex`(?! [a-z])`, weight: WEIGHT.strong },
  /** `password ‹harbour›.` */
  endsSentence: {
    before: regex`pass(?:word|code)(?: is)? `,
    after: regex`[.,)]|$`,
    weight: WEIGHT.medium,
  },
  /** `Dial-in passcode: ‹4821›` */
  otherSecret: {
    before: regex`
      (?:dial-in|phone|numeric|wi-?fi|portal|login|host|门禁|主持人|登录|电话
      |(?:入会|会议)(?=口令)) ?${PASSCODE_LABELS}${LABEL_GAP}`,
    weight: WEIGHT.excluded,
  },
  ...REPLACEMENT_RULES,
};

/** A digit or an inner capital sets a code apart from the next word of a sentence. */
const CODE_LIKE = /\d|.[A-Z]/;
const NO_PASSCODE = /^(?:none|not|required|needed|below|above|protected|separately|unchanged)$/i;

export function extractPasscode(
  invitation: Invitation,
  meetingUrl: Candidate | undefined,
): Candidate | undefined {
  // A passcode can look like a time or a date, so only links are masked.
  const text = maskSpans(invitation.foldedText, invitation.webLinks, LINK_MASK);
  const candidates = findMatches(LABELED_PASSCODE, text).map(({ value, span }) =>
    createTextCandidate(invitation, span, [
      CODE_LIKE.test(value) && WEIGHT.strong,
      NO_PASSCODE.test(value) && WEIGHT.excluded,
      ...getContextWeights(text, span, PASSCODE_RULES),
    ]),
  );
  return rankCandidates(removeReplacedDetails(invitation, candidates, meetingUrl));
}
