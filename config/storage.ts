export const DATABASE_FILE_NAME = 'findline.db';
