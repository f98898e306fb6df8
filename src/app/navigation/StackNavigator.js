import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';

const Stack = createNativeStackNavigator();

/** A native stack of `routes`, each `{name, component, options}`. Screens draw their own headers. */
export function StackNavigator({routes}) {
    const isMotionReduced = useReducedMotion();

    return (
        <Stack.Navigator screenOptions={{headerShown: false, animation: isMotionReduced ? 'fade' : 'default'}}>
            {routes.map((route) => (
                <Stack.Screen key={route.name} {...route} />
            ))}
        </Stack.Navigator>
    );
}
