import {View} from 'react-native';
import {SectionHeader} from './SectionHeader';

export function Section({title, detail, action, children}) {
    return (
        <View>
            <SectionHeader title={title} detail={detail} action={action} />
            {children}
        </View>
    );
}
