export { goBack, Header } from './header';
export { Screen } from './screen';
