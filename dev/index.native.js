import { AppRegistry, NativeModules } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createAppConfig } from '../src/config';
import { createNativeServices } from '../src/services/native';
import { createBillingStandIn } from './stand-ins/billing';
import { API_PATH, createToolsClient, TOOLS_PATH } from './toolsClient';

const PREVIEW_PORT = 5173;

// `npm run dev` runs Metro and the preview, which proxies the API, on the same machine.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const previewUrl = `http://${metroUrl.hostname}:${PREVIEW_PORT}`;

const { issueReceipt } = createToolsClient(previewUrl + TOOLS_PATH);
const services = { ...createNativeServices(), billing: createBillingStandIn({ issueReceipt }) };
const config = createAppConfig(previewUrl + API_PATH);

AppRegistry.registerComponent(appName, () => () => <App services={services} config={config} />);
