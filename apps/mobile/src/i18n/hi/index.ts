import { account } from './account';
import { bills } from './bills';
import { brokerage } from './brokerage';
import { common } from './common';
import { contacts } from './contacts';
import { dealForm } from './deal-form';
import { deals } from './deals';
import { deliveries } from './deliveries';
import { exporting } from './export';
import { history } from './history';
import { importing } from './import';
import { onboarding } from './onboarding';
import { otherTab } from './other-tab';
import { problems } from './problems';
import { profile } from './profile';
import { receipts } from './receipts';
import { reports } from './reports';
import { session } from './session';
import { settings } from './settings';
import { sharing } from './sharing';
import { signIn } from './sign-in';
import { staff } from './staff';
import { sync } from './sync';
import { templates } from './templates';

export const hi = {
  account,
  bills,
  brokerage,
  common,
  contacts,
  dealForm,
  deals,
  deliveries,
  export: exporting,
  history,
  import: importing,
  onboarding,
  otherTab,
  problems,
  profile,
  receipts,
  reports,
  session,
  settings,
  sharing,
  signIn,
  staff,
  sync,
  templates,
};
