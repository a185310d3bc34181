import { defineTexts } from '../define-texts';

export const pictureErrors = defineTexts(
  {
    picture_unreadable: 'This is not a JPEG, PNG or WebP picture, or it is damaged. Save it as JPEG and try again.',
    picture_too_large: 'This picture has more than {{megapixels}} megapixels. Save a smaller copy and try again.',
  },
  {
    picture_unreadable:
      'Este arquivo não é uma imagem JPEG, PNG ou WebP, ou está danificado. Salve como JPEG e tente de novo.',
    picture_too_large: 'Esta imagem tem mais de {{megapixels}} megapixels. Salve uma cópia menor e tente de novo.',
  },
);
