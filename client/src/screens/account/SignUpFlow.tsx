export { SignInFlow as SignUpFlow } from './SignInFlow';
