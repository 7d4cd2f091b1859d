import { KharchiForManyScreen } from './KharchiForManyScreen.js';
import { MoveAdvanceScreen } from './MoveAdvanceScreen.js';
import { MusterScreen } from './MusterScreen.js';
import { OpeningFormScreen } from './OpeningFormScreen.js';
import { PassbookScreen } from './PassbookScreen.js';
import { LastPaydayScreen } from './PaydayPaid.js';
import { PaydayScreen } from './PaydayScreen.js';
import { SettlementFormScreen } from './SettlementFormScreen.js';
import { WagePaymentFormScreen } from './WagePaymentFormScreen.js';
import { WageStatementScreen } from './WageStatementScreen.js';

export const wagesRoutes = {
  Worker: () => PassbookScreen,
  SettlementForm: () => SettlementFormScreen,
  WagePaymentForm: () => WagePaymentFormScreen,
  WorkerOpeningForm: () => OpeningFormScreen,
  KharchiForMany: () => KharchiForManyScreen,
  MoveAdvance: () => MoveAdvanceScreen,
  Payday: () => PaydayScreen,
  LastPayday: () => LastPaydayScreen,
  Muster: () => MusterScreen,
  WageStatement: () => WageStatementScreen,
};
