/**
 * Real names that are one slip from a different word on some label: betaine and Betadine, Clistin
 * and colistin. They are never corrected, whether or not any drug names have been imported.
 */
export const LOOK_ALIKES = `
  alphagan alphanine alphazine amerscan betaine calomist cellulase cellulose cetamide chlorine
  choline clistin cortisone coumadin cyclapen cystine feminone flotrex fluoride fluoridex fluorine
  gallium glucagen glucagon glycerol hydrocortone hydrogen inpersol intersol lidocaine methadone
  methadose minirin optimine osmolex phenazine pherazine pipracil prenatol probentra procentra
  resporal restoril reversol seasonale secretin sectral septisol singulair teglutik tetramed
  thyrolar tiglutik tocopherol ventavis vertavis`;

/** Real names that begin a different drug's: Dermatop and Dermatophagoides. They find only themselves. */
export const FALSE_STARTS = `
  acth amen ascor bal dermatop dial dinoprost evex lidex meridia orap rela soma triacet triclos
  triderm ulo ultram`;
