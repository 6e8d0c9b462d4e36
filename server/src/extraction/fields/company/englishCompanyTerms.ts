import { splitTerms } from '../../text/patterns';

export const LEGAL_SUFFIXES = splitTerms(`
  inc, incorporated, llc, llp, lp, ltd, limited, plc, corp, corporation, co, company, gmbh, ag, kg,
  se, sa, s.a, sas, sarl, s.l, s.p.a, srl, bv, b.v, nv, n.v, ab, oy, a/s, aps, asa, pty, pte, pvt,
  bhd, berhad, pllc, p.c, cic, fze, pjsc, k.k, w.l.l, wll, clg, dac, fzco, fz-llc, dmcc, l.l.c,
  s.r.l, s.r.o, mbh, ehf, oü, kft, d.o.o, ltda
`);

/** Words that mark a capitalized phrase as the name of an organization. */
export const ORGANIZATION_WORDS = splitTerms(`
  group, holdings, partners, associates, brothers, bros, sons, international, global, enterprises,
  industries, ventures, capital, bank, bancorp, union, financial, finance, investments, securities,
  insurance, assurance, mutual, advisors, advisory, consulting, solicitors, accountants, attorneys,
  lawyers, law, legal, technologies, technology, tech, systems, solutions, software, labs, lab,
  laboratories, laboratory, networks, digital, analytics, robotics, dynamics, ai, interactive,
  games, studio, studios, media, press, publishing, communications, telecom, electronics,
  semiconductor, semiconductors, instruments, aerospace, aviation, airlines, airways, airport,
  motors, automotive, auto, rail, transit, transport, logistics, freight, trucking, haulage,
  shipping, cargo, marine, energy, power, solar, renewables, utilities, water, mining, resources,
  steel, chemicals, plastics, packaging, manufacturing, engineering, construction, constructions,
  builders, contractors, architects, plumbing, electric, electrical, heating, roofing, mechanical,
  landscaping, properties, realty, homes, housing, residential, health, healthcare, medical,
  hospital, hospitals, hospice, clinic, dental, dentistry, pharmacy, pharma, pharmaceuticals,
  therapeutics, biosciences, biotech, biologics, diagnostics, sciences, veterinary, vets, care,
  living, university, college, school, schools, academy, institute, elementary, nursery, preschool,
  isd, district, council, county, city, borough, authority, agency, bureau, ministry, commission,
  trust, foundation, society, association, alliance, charity, museum, library, theatre, theater,
  center, centre, club, hotel, hotels, resort, resorts, inn, restaurant, restaurants, cafe, café,
  coffee, bakery, bistro, grill, kitchen, brewing, brewery, winery, foods, farms, market, markets,
  stores, retail, supply, brands, fitness, salon, spa, services, service, cooperative, collective,
  storage, distribution, warehousing, express, lines, fabrication, machining, materials, minerals,
  petroleum, gas, oil, wind, hvac, cleaning, security, interiors, estates, mortgage, wealth,
  lending, payments, cloud, devices, wellness, physiotherapy, rehabilitation, pediatrics, surgery,
  practice, infirmary, montessori, education, learning, hospitality, catering, lodge, suites,
  tavern, pizzeria, diner, deli, roasters, grocers, grocery, outfitters, apparel, boutique,
  furniture, hardware, dairy, farm, orchards, vineyards, productions, pictures, entertainment,
  gallery, orchestra, zoo, conservancy, works, air, charter, contracting, trading, broadcasting,
  consultants, consultancy, management, collision, movers, tours, travel, cruises, leisure, sports,
  clinics, biopharma, bio, goods, home, products, joinery, couriers, parcels, online, equipment,
  machinery, tools, textiles, metals, glass, timber, beverages, cosmetics, optics, daycare,
  childcare, pizza, cpa, wine, creative, intelligence, advertising, marketing, design, research, fc,
  distillery, shop, store, garage, yard
`);

/** What follows a company name in a sender's line: `Acme ‹Talent Acquisition›`. */
export const DEPARTMENT_WORDS = splitTerms(`
  talent, recruiting, recruitment, recruiter, careers, jobs, hiring, human resources, hr,
  people team, people operations, people ops, people & culture, people and culture,
  campus recruiting, university recruiting, early careers, graduate recruitment, resourcing,
  application
`);

export const AGENCY_WORDS = splitTerms(`
  staffing, recruitment, recruiters, recruit, search, manpower, personnel, locums, placements,
  resourcing, headhunters, appointments, talent partners, talent solutions, workforce, temps,
  hr services, hr solutions, labour hire, hays, randstad, adecco, robert half, robert walters,
  michael page, teksystems, aerotek, insight global, kforce, kelly services, korn ferry, teamlease
`);

/** Meeting vendors, job boards and applicant tracking systems. They also hire, but rarely. */
export const VENDORS = splitTerms(`
  zoom, teams, microsoft, google, meet, webex, cisco webex, skype, lark, feishu, dingtalk, voov,
  whatsapp, wechat, telegram, slack, discord, outlook, gmail, iphone, android, chrome, linkedin,
  inmail, indeed, glassdoor, ziprecruiter, handshake, monster, dice, seek, naukri, reed, totaljobs,
  wellfound, jobsdb, jobstreet, usajobs, upwork, boss, greenhouse, lever, workday, ashby, icims,
  taleo, smartrecruiters, jobvite, workable, bamboohr, teamtailor, recruitee, personio,
  successfactors, breezy, jazzhr, moka, calendly, goodtime, modernloop, docusign, hirevue, coderpad,
  hackerrank, codesignal, codility, karat, showmebug, welink, trac, line, tencentmeeting, superset,
  softgarden, chime, 51job.com, italent, zoomgov
`);

/** A phrase of only these words names a department or a part of the message. */
export const GENERIC_NAME_WORDS = splitTerms(`
  the, of, and, &, human, people, talent, acquisition, culture, operations, sales, marketing,
  product, design, data, platform, security, support, customer, success, research, development,
  quality, accounts, accounting, nursing, admin, administration, management, department, division,
  office, head, main, campus, student, graduate, early, senior, technical, panel, committee, board,
  building, room, floor, reception, inbox, external, important, action, required, information,
  location, address, contact, organizer, organiser, schedule, agenda, english, status, event, name,
  new, notes, employer, client, hr, it, us, uk, stop, yes, remote, hybrid, screen, screening, intro,
  stage, round, steps, availability, change, conversation, discussion, call, chat, phone, video,
  link, follow-up, good, best, warm, wishes, luck, news, morning, afternoon, evening, next, time,
  zone, day, first, second, final, virtual, quick, work, team, application, greater, north, south,
  east, west, america, global, shift, level, gate, desk, front, lobby, visitor, infrastructure,
  practice, private, full-time, part-time, permanent, contract, temporary, band, grade, summer,
  official, confidential, crew, shared, corporate, business, employee, candidate, experience,
  relations, cancel, accept, decline, directors, trustees, user, guests, capital, letter, shortlist,
  strictly, calendar, service, plan, disregard, prior, revised, ai, tools, app, chair, christmas,
  easter, thanksgiving
`);

export const PERSONAL_MAIL_DOMAINS = splitTerms(`
  gmail, outlook, hotmail, yahoo, icloud, proton, protonmail, mail, mailbox, email, example, qq,
  foxmail
`);

/** Large employers whose usual names have no legal suffix or organization word. */
export const WELL_KNOWN_EMPLOYERS = splitTerms(`
  3m, abb, abbott, accenture, adidas, adobe, airbnb, airbus, aldi, alibaba, allianz, amazon, amd,
  american express, apple, arup, asda, asml, astrazeneca, at&t, atlassian, aviva, aws, axa, bain,
  barclays, basf, bayer, bbc, bcg, bhp, blackrock, bloomberg, bmw, boeing, bosch, bp, bytedance,
  canva, capgemini, caterpillar, chevron, chipotle, cisco, citi, cloudflare, coca-cola, cognizant,
  coinbase, coles, comcast, costco, databricks, datadog, dell, deloitte, dhl, disney, doordash,
  ebay, ericsson, expedia, ey, fedex, figma, flipkart, goldman sachs, gsk, hilton, home depot,
  honeywell, hsbc, huawei, hubspot, ibm, ikea, infosys, intel, intuit, johnson & johnson, jpmorgan,
  kaiser permanente, kpmg, kroger, lenovo, lidl, lockheed martin, l'oréal, lyft, maersk, marriott,
  mastercard, mcdonald's, mckinsey, medtronic, merck, meta, morgan stanley, natwest, nestlé,
  netflix, nike, nokia, northrop grumman, novartis, nvidia, openai, oracle, paypal, pepsico, pfizer,
  philips, pinterest, procter & gamble, pwc, qantas, qualcomm, revolut, rio tinto, roche,
  rolls-royce, sainsbury's, salesforce, samsung, sanofi, servicenow, shopee, shopify, siemens,
  snowflake, sony, spacex, spotify, starbucks, stripe, tcs, telstra, tesco, tesla, tiktok, toyota,
  uber, ubs, unilever, verizon, vodafone, volvo, walgreens, walmart, wells fargo, wipro, woolworths,
  zalando
`);

/** What an employer does in a recruiter's report: `Acme ‹liked your› resume`. */
export const HIRING_VERBS = splitTerms(`
  would like to, would love to, would be pleased, would be delighted, confirmed your, need to move,
  would like a, wants to, want to, wants you, want you, keen, hiring,
  recruiting for, pleased to, excited to, delighted to, interested in, impressed, looking for,
  come back, came back, got back, requested, shortlisted, selected you, liked your, loved your,
  like your, reviewed your, filled, frozen, put the, paused, pulled the, invited you, invites you,
  scheduled your, rescheduled your, cancelled your, canceled your
`);

/** Subdomains that name a function of a site instead of a customer. */
export const SERVICE_SUBDOMAINS = splitTerms(`
  app, apps, apply, calendar, careers, dialin, docs, drive, forms, help, hire, interview,
  interviews, jobs, join, links, maps, meeting, messages, news, portal, protection, recruit,
  safelinks, support, talent, track, tracking, video, work
`);
