import { ApiError } from '@short-video/contract/errors';
import type { AdminCommand } from '../../server-module';
import { verifyLedger } from './ledger.service';

export const verifyLedgerCommand: AdminCommand = {
  name: 'verify-ledger',
  argumentNames: [],
  run: async (context) => {
    const discrepancies = await verifyLedger(context);
    if (discrepancies.length > 0) {
      throw new ApiError('invalid_state', ['The ledger is inconsistent:', ...discrepancies].join('\n  '));
    }
    return 'The ledger is consistent: every transfer sums to zero, and every balance equals its entries.';
  },
};
