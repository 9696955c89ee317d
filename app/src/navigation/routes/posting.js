import { PostListingScreen } from '../../screens/posting/PostListingScreen';

export const postingRoutes = [{ name: 'PostListing', component: PostListingScreen, path: 'post' }];
