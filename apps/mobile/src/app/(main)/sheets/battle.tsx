export { BattleSheet as default } from '../../../features/battles/BattleSheet';
