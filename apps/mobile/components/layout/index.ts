export { goBack, Header, HeaderButton } from './header';
export { Screen } from './screen';
