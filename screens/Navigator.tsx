import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CrashBoundary } from '../components/app/CrashBoundary';
import type { RouteParameters } from '../types/navigation';
import { AboutScreen } from './AboutScreen';
import { AccountsScreen } from './AccountsScreen';
import { BackupScreen } from './BackupScreen';
import { CompassScreen } from './CompassScreen';
import { DeveloperScreen } from './DeveloperScreen';
import { FilesScreen } from './FilesScreen';
import { FormulaScreen } from './FormulaScreen';
import { InfoScreen } from './InfoScreen';
import { JobReportScreen } from './JobReportScreen';
import { ListsScreen } from './ListsScreen';
import { ListVariablesScreen } from './ListVariablesScreen';
import { LogsScreen } from './LogsScreen';
import { LogTemplateEditScreen } from './LogTemplateEditScreen';
import { LogTemplatesScreen } from './LogTemplatesScreen';
import { LogVisitScreen } from './LogVisitScreen';
import { MapProvidersScreen } from './MapProvidersScreen';
import { MapScreen } from './MapScreen';
import { OfflineMapsScreen } from './OfflineMapsScreen';
import { ProjectionScreen } from './ProjectionScreen';
import { ScanResultScreen } from './ScanResultScreen';
import { SettingsScreen } from './SettingsScreen';
import { SharedLogTextScreen } from './SharedLogTextScreen';
import { SignInScreen } from './SignInScreen';
import { TileServerScreen } from './TileServerScreen';
import { WaypointDetailScreen } from './WaypointDetailScreen';
import { WaypointEditScreen } from './WaypointEditScreen';
import { WaypointsScreen } from './WaypointsScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

export function Navigator(): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName="Map"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route, navigation }) => (
        <CrashBoundary onBack={route.name === 'Map' ? undefined : navigation.goBack}>
          {children}
        </CrashBoundary>
      )}
    >
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="Compass" component={CompassScreen} />
      <Stack.Screen name="Waypoints" component={WaypointsScreen} />
      <Stack.Screen name="Lists" component={ListsScreen} />
      <Stack.Screen name="WaypointDetail" component={WaypointDetailScreen} />
      <Stack.Screen name="WaypointEdit" component={WaypointEditScreen} />
      <Stack.Screen name="ScanResult" component={ScanResultScreen} />
      <Stack.Screen name="Formula" component={FormulaScreen} />
      <Stack.Screen name="Projection" component={ProjectionScreen} />
      <Stack.Screen name="ListVariables" component={ListVariablesScreen} />
      <Stack.Screen name="LogVisit" component={LogVisitScreen} />
      <Stack.Screen name="Logs" component={LogsScreen} />
      <Stack.Screen name="LogTemplates" component={LogTemplatesScreen} />
      <Stack.Screen name="LogTemplateEdit" component={LogTemplateEditScreen} />
      <Stack.Screen name="SharedLogText" component={SharedLogTextScreen} />
      <Stack.Screen name="Files" component={FilesScreen} />
      <Stack.Screen name="Info" component={InfoScreen} />
      <Stack.Screen name="JobReport" component={JobReportScreen} />
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="MapProviders" component={MapProvidersScreen} />
      <Stack.Screen name="TileServer" component={TileServerScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Developer" component={DeveloperScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
