import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createChunkedStorage} from './createChunkedStorage';

export function createDeviceStorage() {
    return createChunkedStorage(createAsyncStorage('rollcall'));
}
