export { systemPush } from './systemPush';
