import { splitTerms } from '../text/patterns';

/** Never part of a company name or a job title, even when capitalized. */
export const BOUNDARY_WORDS = splitTerms(`
  i, i'm, i've, i'll, i'd, im, we, we're, we've, we'll, we'd, you, you're, you've, you'll, your, ur,
  u, it's, is, are, was, has, have, been, this, that, with, w, w/, for, at, from, to, of, in, on,
  by, via, as, and, or, re, fw, fwd, hi, hey, hiya, hello, dear, thanks, thank, please, pls, kindly,
  regards, congratulations, congrats, greetings, unfortunately, interview, interviews, interviewer,
  interviewers, invitation, invite, invited, confirmation, confirmed, reminder, scheduled,
  rescheduled, reschedule, rescheduling, cancelled, canceled, cancellation, postponed, updated,
  update, position, role, vacancy, opening, job, opportunity, meeting, candidate, applicant,
  details, subject, topic, onsite, on-site, in-person, walk-in, req, ref, id, mr, mrs, ms, mx,
  urgent, tomorrow, today, notice, notification, request, booked, accepted, m/s
`);

/** Capitalized only because they start a sentence. In lower-case text they also end a name. */
export const COMMON_WORDS = splitTerms(`
  a, an, the, our, my, me, us, he, she, they, them, their, his, her, him, it, its, these, those,
  there, here, who, what, when, where, which, why, how, if, so, but, because, since, while, once,
  after, before, about, regarding, into, under, out, off, also, just, still, only, very, really,
  not, no, yes, yeah, yep, ok, okay, sure, sorry, apologies, any, some, each, both, either, another,
  other, can, could, would, will, shall, should, may, might, must, do, does, did, be, being, am,
  were, had, got, get, let, let's, lets, nice, lovely, glad, pleased, afternoon, looking, lookin,
  look, following, further, per, see, come, bring, ask, text, reply, join, click, use, meet, chat,
  talk, speak, need, needs, want, wants, like, love, loved, liked, applying, apply, hiring,
  confirming, confirm, again, now, then, soon, recent, upcoming, folks, gig, seat, thing, date,
  message, sent, note, cheers, sincerely, they're, they'd, they've, she's, he's, she'll, he'll,
  that's, here's, there's, don't, dont, can't, cant, won't, ive, ill, wanna, gonna, re, abt, w, ya,
  ur, lol, btw, too, said, saw, asked, think, know, going, experienced, potential, possible, above,
  same, instead, anyone, someone, everyone, everything, re-applying, attn, cv, resume
`);

/** These end a lower-case name as well, but start many capitalized ones: `Office Manager`. */
export const NAME_OPENING_WORDS = splitTerms(`
  video, phone, office, team, people, call, first, second, best, great, good, open, next, day,
  virtual, email, post, work, time, link, all, one, crew, application, booking, morning, evening,
  happy, hope, quick, perfect, kind, warm, every, back, well, spot, works, mate, final, last,
  applied, over, up, welcome
`);

/** Words that keep their dot inside a name. */
export const ABBREVIATED_WORDS = splitTerms(`
  st, sr, jr, inc, co, corp, ltd, pvt, pte, pty, bros, asst, assoc, dept, mt, ft, sdn
`);

/** Lower-case words that may stand between the capitalized words of any name. */
export const NAME_CONNECTORS = splitTerms(`
  &, +, and, de, du, des, la, le, del, van, von, der, y, und, et, na, di, da, dos, al, el, bin, en
`);

/** Lower-case legal forms that may end a name. */
export const LOWERCASE_SUFFIXES = splitTerms('plc, ltd, inc, llc, llp, ehf');

/** Nouns after which `of`, `for` and `in` continue a name: `Bureau of Reclamation`. */
export const PREPOSITION_HEADS_BY_PREPOSITION: Partial<Record<string, string[]>> = {
  of: splitTerms(`
    university, college, school, institute, academy, city, town, county, state, borough, village,
    township, district, port, bank, bureau, department, ministry, office, board, museum, church,
    house, society, council, chamber, diocese, library, gallery, hospital, center, centre, club,
    clubs, association, federation, government, authority, commission, corporation, company, way,
    ymca, charities, c, front, industries, services, shire, region, court, foundation, hospice, associates,
    head, director, vp, svp, avp, president, chief, manager, dean, professor, teacher, lecturer,
    instructor, curator, superintendent, supervisor, coordinator, member, chair, clerk, officer, leader
  `),
  for: splitTerms(`
    center, centre, centers, institute, department, office, council, society, agency, foundation,
    habitat, alliance, coalition, association, fund, action, trust, partnership, hospital
  `),
  in: splitTerms(
    'lecturer, professor, fellow, fellowship, reader, instructor, postdoc, researcher, demonstrator',
  ),
};
