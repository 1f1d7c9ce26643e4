import type english from '../en/reservations';
import type {Translation} from '../types';

export default {errors: {}} satisfies Translation<typeof english>;
