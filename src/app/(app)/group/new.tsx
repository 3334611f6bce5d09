import { createDeferredScreen } from '@/screens/root/deferred-screen';

export default createDeferredScreen('CreateGroupScreen');
