import type { ReactNode } from 'react';
import { ItemRow, SymbolCircle } from '../../ui/ItemRow';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';

interface StatementRowProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  value: string;
  valueColor: ColorName;
}

/** A purchase, a payout or an entry of the history. */
export function StatementRow({ picture, title, subtitle, value, valueColor }: StatementRowProps): ReactNode {
  return (
    <ItemRow
      picture={<SymbolCircle>{picture}</SymbolCircle>}
      title={title}
      subtitle={subtitle}
      accessory={
        <Text variant="label" color={valueColor}>
          {value}
        </Text>
      }
    />
  );
}
