export { LiquidFill } from './LiquidFill';
