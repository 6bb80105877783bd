// Takes the place of global.css, with the styles that Metro would compile from it.
import { readFileSync } from 'node:fs';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

injectData(JSON.parse(readFileSync(process.env.TEST_STYLES!, 'utf8')));
