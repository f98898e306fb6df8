import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {useRulesPreparsing} from 'app/screens/rules/useRulesPreparsing';
import {useTheme} from 'app/theme/ThemeProvider';
import {ACCOUNT_ROUTES} from './routes/accountRoutes';
import {CARD_ROUTES} from './routes/cardRoutes';
import {COLLECTION_ROUTES} from './routes/collectionRoutes';
import {ROSTER_ROUTES} from './routes/rosterRoutes';
import {RULES_ROUTES} from './routes/rulesRoutes';
import {SHARING_ROUTES} from './routes/sharingRoutes';
import {StackNavigator} from './StackNavigator';
import {TabNavigator} from './TabNavigator';
import {useShareLinks} from './useShareLinks';

const ROOT_ROUTES = [
    {name: 'Tabs', component: TabNavigator},
    ...CARD_ROUTES,
    ...RULES_ROUTES,
    ...ROSTER_ROUTES,
    ...SHARING_ROUTES,
    ...COLLECTION_ROUTES,
    ...ACCOUNT_ROUTES,
];

export function AppNavigator() {
    useRulesPreparsing();
    const navigationRef = useNavigationContainerRef();
    useShareLinks(navigationRef);
    const {colors, isDark} = useTheme();
    const navigationTheme = useMemo(() => ({...DefaultTheme, dark: isDark, colors: {...DefaultTheme.colors, background: colors.background}}), [colors, isDark]);

    return (
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <StackNavigator routes={ROOT_ROUTES} />
        </NavigationContainer>
    );
}
