import 'react-native-get-random-values';
import {v4 as createUuid} from 'uuid';

export const createId = () => createUuid();
