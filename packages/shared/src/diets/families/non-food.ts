import type { IngredientFamily } from '../food-groups';

/** Household chemicals, medicines and other things that are kept in or near a fridge. */
export const NON_FOOD_FAMILIES: IngredientFamily[] = [
  {
    groups: ['non_food'],
    terms: `bleach, detergent, soap, washing up liquid, washing powder, dishwasher tablet,
      dishwasher pod, dishwashing liquid, rinse aid, laundry, fabric softener, cleaner,
      cleaning spray, cleaning product, disinfectant, sanitiser, sanitizer, descaler, degreaser,
      ammonia, borax, lye, caustic soda, peroxide, acetone, methanol, isopropyl, rubbing alcohol,
      white spirit, methylated spirit, turpentine, antifreeze, petrol, gasoline, kerosene,
      lighter fluid, motor oil, paint, varnish, glue, superglue, adhesive, solvent, poison,
      pesticide, insecticide, herbicide, weedkiller, weed killer, fertiliser, fertilizer,
      air freshener, deodoriser, deodorizer, silica gel, battery, camera film, ice pack, candle,
      windex, clorox, lysol, dettol, domestos, repellent, firelighter, matchbox, laundry pod`,
  },
  {
    groups: ['non_food'],
    terms: `medicine, medication, drug, prescription, pill, antibiotic, insulin, vaccine, syringe,
      injection, epipen, inhaler, suppository, ointment, eye drop, ear drop, nasal spray,
      cough syrup, cough mixture, painkiller, paracetamol, acetaminophen, ibuprofen, aspirin,
      codeine, morphine, amoxicillin, penicillin, antihistamine, antacid, laxative, calpol, tylenol,
      advil, nurofen, gaviscon, ozempic, wegovy, mounjaro, vitamin tablet, multivitamin, nicotine,
      tobacco, cigarette, vape, probiotic capsule, vitamin capsule, contact lens`,
  },
  {
    groups: ['non_food'],
    terms: `shampoo, conditioner, lotion, moisturiser, moisturizer, sunscreen, sun cream,
      face cream, hand cream, eye cream, shaving cream, face mask, serum, cosmetic, makeup,
      lipstick, nail polish, perfume, deodorant, toothpaste, mouthwash, hair dye, pet food,
      cat food, dog food, cat treat, dog treat, fish food, bait, breast milk, breastmilk, lip balm,
      lip gloss, mascara`,
  },
];
