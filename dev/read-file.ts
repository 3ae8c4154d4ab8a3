import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { partyName } from '@dealbook/domain/contacts/contact';
import { localDate } from '@dealbook/domain/dates/calendar-date';
import { quantityUnits, rateUnits } from '@dealbook/domain/deals/units';
import { dealValue } from '@dealbook/domain/deals/value';
import { questioner, type Answers } from '@dealbook/domain/import/answers';
import { dateOrders } from '@dealbook/domain/import/date-cells';
import { importKinds, missingFields, type ImportKind } from '@dealbook/domain/import/fields';
import type { Layout } from '@dealbook/domain/import/layout';
import { openImport } from '@dealbook/domain/import/open-import';
import { openQuestions, type Plan } from '@dealbook/domain/import/plan';
import { planContacts } from '@dealbook/domain/import/plan-contacts';
import { planDeals } from '@dealbook/domain/import/plan-deals';
import { plainRupees } from '@dealbook/domain/numbers/money';
import { UnreadableFile } from '@dealbook/domain/sheets/sheet';
import { fileReason, rowReason } from '../apps/mobile/src/features/import/reasons';
import { createI18n } from '../apps/mobile/src/i18n/create-i18n';
import { problemWords } from '../apps/mobile/src/i18n/use-problems';

const CHOICES = {
  dateOrder: dateOrders,
  quantityUnit: quantityUnits,
  rateUnit: rateUnits,
  candy: rateUnits,
  maund: rateUnits,
};

const USAGE = `Usage: npm run -s read-file -- deals|contacts FILE [QUESTION=ANSWER ...]
Prints, as JSON, what importing the file into an empty broker's book would do.
${Object.entries(CHOICES)
  .map(([question, answers]) => `  ${question}=${answers.join('|')}`)
  .join('\n')}`;

interface Preview {
  rows: object[];
  problems: { line: number | null; reason: string }[];
}

const i18n = createI18n(['en']);
const t = i18n.getFixedT('en', 'import');
const { ofKey } = problemWords(i18n.getFixedT('en', 'problems'));

const unwatched = (): Promise<void> => Promise.resolve();

function rowsOf(plan: Plan): object[] {
  if (plan.kind === 'contacts') {
    return plan.added.map(({ contact: { name, firm, city, phone } }) => ({
      name,
      firm,
      city,
      phone,
    }));
  }
  return plan.added.map(({ terms, parties: { seller, buyer } }) => {
    const total = dealValue(terms);
    return {
      date: terms.dealDate,
      item: terms.item,
      seller: seller && partyName(seller),
      buyer: buyer && partyName(buyer),
      total: total === null ? null : plainRupees(total),
    };
  });
}

function refusal(reason: string, line: number | null = null): Preview {
  process.exitCode = 1;
  return { rows: [], problems: [{ line, reason }] };
}

/** Prints to stderr the questions and warnings that the app would show and the JSON omits. */
function printWarnings(plan: Plan, { headings, columns }: Layout): void {
  const names = headings.filter((heading, column) => heading && !columns[column]).join(', ');
  if (names) console.error(t('columns.leftOut', { names }));
  const { ask } = questioner({});
  for (const question of openQuestions(plan).filter((open) => open in CHOICES)) {
    const defaultAnswer = JSON.stringify(ask(question));
    console.error(`The file leaves out ${question}; using the default ${defaultAnswer}`);
  }
  for (const { line } of plan.kind === 'deals' ? plan.doubted : []) {
    console.error(`Line ${line}: the file's total is not what its quantity and rate come to`);
  }
}

async function preview(
  kind: ImportKind,
  name: string,
  answers: Partial<Answers>,
): Promise<Preview> {
  const ownerRole = 'broker';
  const file = { size: (await stat(name)).size, bytes: () => readFile(name) };
  const { layout } = await openImport({ file, kind }, ownerRole, unwatched);
  const missing = missingFields(kind, ownerRole, layout.columns).map((field) =>
    t(`field.${field}`),
  );
  if (missing.length > 0)
    return refusal(
      `No column is headed ${missing.join(', ')}. Add the headings, or choose the columns in the app.`,
    );

  const today = localDate(Date.now());
  const plan =
    kind === 'contacts'
      ? await planContacts(layout, answers, [], unwatched)
      : await planDeals(
          layout,
          answers,
          { ownerRole, today, contacts: [], dealsIn: () => Promise.resolve([]) },
          unwatched,
        );
  if (openQuestions(plan).includes('dateOrder')) {
    return refusal(
      'Some dates seem to have the month first. Add dateOrder=monthFirst or dateOrder=dayFirst.',
    );
  }
  printWarnings(plan, layout);
  const problems = plan.problems.map((problem) => ({
    line: problem.line,
    reason: rowReason(t, problem, ofKey(problem.message)),
  }));
  return { rows: rowsOf(plan), problems };
}

function isAnswer([question, answer]: string[]): boolean {
  return Object.entries(CHOICES).some(
    ([known, answers]) => known === question && answers.some((choice) => choice === answer),
  );
}

const [kindName, fileName, ...rest] = process.argv.slice(2);
const kind = importKinds.find((known) => known === kindName);
const given = rest.map((pair) => pair.split('='));
if (kind && fileName && given.every(isAnswer)) {
  // npm runs scripts from the project's root, wherever the command was typed.
  const name = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  const result = await preview(kind, name, Object.fromEntries(given) as Partial<Answers>).catch(
    (error: unknown) =>
      error instanceof UnreadableFile
        ? refusal(fileReason(t, error), error.line)
        : refusal(String(error)),
  );
  console.log(JSON.stringify(result, null, 1));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
