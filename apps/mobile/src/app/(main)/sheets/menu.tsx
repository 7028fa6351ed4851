export { ActionMenuSheet as default } from '../../../ui/ActionMenu';
