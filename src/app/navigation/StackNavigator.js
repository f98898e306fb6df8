import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {ScreenLayout} from './ScreenLayout';

const Stack = createNativeStackNavigator();

const renderScreenLayout = ({children}) => <ScreenLayout>{children}</ScreenLayout>;

/** A native stack of `routes`, each `{name, component, options}`. Screens draw their own headers. */
export function StackNavigator({routes}) {
    const isMotionReduced = useReducedMotion();

    return (
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false, animation: isMotionReduced ? 'fade' : 'default'}}>
            {routes.map((route) => (
                <Stack.Screen key={route.name} {...route} />
            ))}
        </Stack.Navigator>
    );
}
