import { createDeviceDependencies } from '@/lib/platform/deviceDependencies';
import { registerApp } from './registerApp';

registerApp(createDeviceDependencies);
