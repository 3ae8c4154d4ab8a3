import { choosePort, interruption, reportFailure } from './command';
import { startExpo } from './expo';
import { recordSampleForDemo } from './sample-book/record-sample';
import { SAMPLE_EMAILS } from './sample-book/emails';

async function main(): Promise<void> {
  const port = await choosePort('demo', 'APP_PORT', 8090);
  await recordSampleForDemo(`http://localhost:${port}`);
  const expo = startExpo({ project: 'demo', port, lan: false, settings: {} });
  const notes = [
    "This is the app alone. What you enter stays in your browser, until you clear the site's data.",
    `It opens as ${SAMPLE_EMAILS.owner}. Sign-in codes are in the dev panel.`,
  ];
  await Promise.race([interruption(), expo.serve(notes)]).finally(expo.stop);
}

main().catch(reportFailure);
