import type { Gift, GiftId } from '@short-video/contract/gifts';

/** Every `coinCost` is even, so that the recipient's half is exact. */
export const GIFT_CATALOGUE: { [Id in GiftId]: Gift & { id: Id } } = {
  rose: { id: 'rose', name: 'Rose', coinCost: 2, animation: 'pop' },
  heart: { id: 'heart', name: 'Heart', coinCost: 10, animation: 'pop' },
  ice_cream: { id: 'ice_cream', name: 'Ice cream', coinCost: 20, animation: 'pop' },
  coffee: { id: 'coffee', name: 'Coffee', coinCost: 50, animation: 'pop' },
  balloons: { id: 'balloons', name: 'Balloons', coinCost: 100, animation: 'rise' },
  crown: { id: 'crown', name: 'Crown', coinCost: 200, animation: 'burst' },
  diamond: { id: 'diamond', name: 'Diamond', coinCost: 500, animation: 'burst' },
  rocket: { id: 'rocket', name: 'Rocket', coinCost: 1000, animation: 'rise' },
};
