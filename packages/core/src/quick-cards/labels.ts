import { oneOf } from './phrases';

/** Headings of sections that hold nothing to learn. */
export const SKIPPED_SECTION = oneOf(`
  agenda, (?:course |lesson |lecture |topic )?outline, (?:table of )?contents, topics(?: covered)?,
  (?:learning |lesson |course |specific )?(?:objectives|outcomes|competencies), references?,
  bibliography, works cited, sources, (?:further|suggested) readings?, acknowledge?ments?,
  thank you.*, thanks!?, q ?& ?a(?: session)?, (?:any )?questions\\?, assignments?, homework,
  announcements?, reminders?, (?:group )?members, (?:prepared|presented|submitted) (?:by|to),
  grading system, (?:at|by) the end of th.*, (?:mga )?(?:layunin|sanggunian|nilalaman),
  talaan ng (?:mga )?nilalaman, talasanggunian, takdang[- ]aralin, (?:maraming )?salamat.*`);

/** Labels whose values describe the handout, not the subject. */
export const HANDOUT_LABEL = oneOf(`
  name, date, authors?, e-?mail, phone, contact, website, instructor, teacher, professor, lecturer,
  subject, course, section, grade, score, room, schedule, deadline, due(?: date)?, keywords, doi,
  isbn, (?:image |photo )?(?:sources?|credits?), (?:prepared|presented|submitted) (?:by|to), notes?,
  nb, ps, tips?, hint, reminder, remember, warning, important, directions?, instructions?, answer,
  ans, solution, proof, question, pangalan, petsa, guro, asignatura, baitang, panuto, tandaan,
  paalala, sagot, tanong, (?:figure|fig\\.|table|page|slide|exercise|problem|activity|gawain) [\\d.]+,
  (?:example|definition|theorem|remark) [\\d.]+, [a-z]{6,} \\d+\\.\\d+`);

/** Opens a heading, as in "Lesson 2: The Cell". */
export const DIVISION = oneOf(`
  (?:chapter|lesson|unit|module|week|part|lecture|aralin|kabanata|yunit|modyul) [\\divx.]+,
  topic(?: \\d+)?, title, paksa, pamagat`);

/** Says nothing until it is known what it belongs to: "Function", but of what? */
export const ATTRIBUTE = oneOf(`
  (?:mga )?halimbawa, hal\\.?, examples?, ex\\.?, e\\.g\\.?, definition, meaning, description,
  functions?, purpose, location, causes?, effects?, side effects, (?:signs and )?symptoms, signs,
  treatment, management, prevention, duration, dose, dosage, normal, target, formula, units?, uses?,
  types?, structure, features, characteristics, (?:dis)?advantages?, input, output, results?,
  monitoring, indications?, contraindications?, kahulugan, gamit, katangian, sanhi, bunga,
  (?:step|phase|stage|hakbang) [\\divx-]+`);

/** Headings that name no subject. */
export const EMPTY_HEADING = oneOf(`
  (?:key |important |other |basic )?(?:terms|points|facts|concepts|ideas|takeaways|notes|principles),
  definitions?(?: of terms)?, vocabulary, glossary, terminolog(?:y|ies), summary, overview,
  introduction, conclusions?, abstract, preface, recap, review, (?:.* )?reviewer, others?, where,
  talasalitaan, buod, panimula, mga termino`);

/** A heading that announces a set of things. */
export const NAMES_A_SET =
  /\b(?:types|kinds|parts|stages|phases|steps|branches|levels|elements|components|layers|states|forms|methods|classes|categories|uri|bahagi|hakbang|sangay|antas|elemento|aspekto|anyo)\b|^mga /i;
