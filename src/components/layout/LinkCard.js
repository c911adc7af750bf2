import { Icon } from '../controls/Icon.js';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';

/** A card with one ListRow that leads to another screen, and optional `children` under it. */
export function LinkCard({ children, ...rowProps }) {
  return (
    <Card>
      <ListRow {...rowProps}>
        <Icon name="chevron-forward" size={20} color="secondaryText" />
      </ListRow>
      {children}
    </Card>
  );
}
