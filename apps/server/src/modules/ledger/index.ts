import type { ServerModule } from '../../server-module';
import { verifyLedgerCommand } from './ledger.commands';

export const ledgerModule: ServerModule = { commands: [verifyLedgerCommand] };
