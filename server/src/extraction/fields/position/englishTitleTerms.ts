import { splitTerms } from '../../text/patterns';

/** The nouns that head a job title, across industries. */
export const ENGLISH_TITLE_HEADS = splitTerms(`
  accountant, actuary, adjuster, administrator, admin, adviser, advisor, advocate, agent, aide,
  ambassador, analyst, anesthetist, animator, appraiser, apprentice, apprenticeship, arborist,
  archaeologist, architect, archivist, artist, assembler, assessor, assistant, associate, attendant,
  attorney, audiologist, auditor, author, baker, banker, barber, barista, barrister, bartender,
  biologist, biostatistician, boilermaker, bookkeeper, bookseller, brewer, bricklayer, broker,
  builder, busser, butcher, buyer, captain, caregiver, carer, caretaker, carpenter, carrier,
  caseworker, cashier, chaplain, chef, chemist, cleaner, clerk, clinician, coach, coder, collector,
  concierge, conductor, conservator, consultant, controller, conveyancer, cook, coordinator,
  co-ordinator, copywriter, correspondent, counsel, counsellor, counselor, courier, creator, crew,
  curator, custodian, dean, deckhand, decorator, dentist, deputy, designer, detailer, dev,
  developer, dietitian, director, dishwasher, dispatcher, dispenser, doctor, drafter, draughtsman,
  driller, driver, ecologist, economist, editor, educator, electrician, engineer, esthetician,
  estimator, evangelist, examiner, exec, executive, expert, fabricator, facilitator, faculty,
  fellow, fellowship, finisher, firefighter, fitter, florist, foreman, forester, fundraiser,
  gardener, generalist, geologist, geophysicist, groomer, groundskeeper, grower, guard, guide,
  hairdresser, hand, handler, handyman, head, headteacher, helper, host, hostess, housekeeper,
  hydrologist, hygienist, illustrator, inspector, installer, instructor, intern, internship,
  interpreter, investigator, janitor, joiner, journalist, keeper, laborer, labourer, landscaper,
  lawyer, lead, leader, lecturer, liaison, librarian, lifeguard, lineman, lineworker, loader,
  locksmith, machinist, maker, manager, marketer, mason, master, mate, mechanic, member, mentor,
  merchandiser, metallurgist, mgr, midwife, millwright, modeler, modeller, moderator, nanny,
  navigator, negotiator, nurse, nutritionist, officer, operative, operator, optician, optometrist,
  organiser, organizer, owner, packer, painter, paralegal, paramedic, paraplanner, paraprofessional,
  partner, pathologist, pediatrician, pharmacist, phlebotomist, photographer, physician, physicist,
  physio, physiotherapist, picker, pilot, pipefitter, planner, plasterer, plumber, porter, postdoc,
  practitioner, presenter, president, principal, processor, producer, professional, professor,
  programmer, promoter, proofreader, psychiatrist, psychologist, radiographer, radiologist, ranger,
  receptionist, recruiter, registrar, rep, reporter, representative, researcher, resident, reviewer,
  rigger, roaster, roofer, runner, salesperson, scaffolder, scheduler, scientist, scribe, secretary,
  server, solicitor, sommelier, sonographer, sorter, specialist, staff, statistician, steward,
  stocker, storekeeper, strategist, student, stylist, superintendent, supervisor, surgeon, surveyor,
  tailor, teacher, tech, technician, technologist, telecaller, teller, tester, therapist, toolmaker,
  trader, trainee, trainer, translator, treasurer, tutor, underwriter, usher, valet, valuer, vet,
  veterinarian, videographer, waiter, waitress, warden, welder, winemaker, worker, writer, ceo, cfo,
  cio, ciso, cmo, coo, cto, vp, svp, avp, ae, bdr, sdr, csm, csr, pm, tpm, swe, sde, sdet, sre, dba,
  rn, lpn, lvn, cna, hca, psw, emt, rbt, bcba, crna, agronomist, anaesthetist, marshal, originator,
  holder, sergeant, constable, trooper, cadet, grader, greeter, expeditor, fixer, glazier, tiler,
  cutter, presser, seamstress, shopper, stockperson, storeperson, storeman, tradesperson,
  groundworker, farmhand, herdsperson, cabinetmaker, upholsterer, beautician, masseur, chiropractor,
  podiatrist, orthodontist, hospitalist, doula, compositor, colorist, retoucher, composer, musician,
  actor, dancer, cataloguer, abstractor, biller, canvasser, campaigner, chauffeur, skipper, bosun,
  seaman, purser, graduate
`);

/** Words that follow a job title: `the Data Engineer ‹role›`. */
export const JOB_NOUNS = splitTerms(`
  role, position, opening, job, vacancy, post, opportunity, gig, spot, seat, mandate, requisition,
  posting, placement, roles, positions, openings, vacancies, candidacy
`);

/** These make a title only with another word: `Crew Member`, `Vet Tech`. */
export const DEPENDENT_HEADS = splitTerms(`
  member, head, hand, lead, staff, crew, tech, student, owner, partner, master, mate, guide,
  professional, organizer, organiser, admin, resident, expert, maker, faculty, principal, deputy,
  holder, graduate
`);

/** The titles of the people who send invitations. */
export const RECRUITING_TITLE_WORDS = splitTerms(`
  recruiter, recruiting, recruitment, talent, hiring, hr, human resources, people, candidate, 招聘, 人事,
  人力, 人资, 猎头, hrbp
`);
