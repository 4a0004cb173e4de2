id: 271
scientific_name: Erigeron annuus
author: (L.) Desf.
synonyms: [Stenactis annua]
common_names:
  de: Einjähriges Berufkraut
  de_ch: Einjähriges Berufkraut
  en: Tall Fleabane
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [30, 120]
flowering_months: [6, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
toxicity_rejection: >-
  The reference records toxicity as unknown, and the floras do not list the species as poisonous.
key_features:
  - organ: flower
    de: Sehr viele fadenschmale, weiße bis blasslila Zungen
    en: Very many thread-narrow white to pale lilac rays
  - organ: leaf
    de: Blätter ungeteilt, hellgrün, behaart, die unteren grob gezähnt
    en: Leaves undivided, light green, hairy, the lower coarsely toothed
morphology:
  de: >-
    Der aufrechte, abstehend behaarte Stängel verzweigt sich oben zu einer lockeren Doldenrispe.
    Die hellgrünen Blätter sind unten eiförmig, gestielt und grob gezähnt, oben lanzettlich und
    fast ganzrandig. Die 1,5–2 cm breiten Köpfchen nicken als Knospe und zeigen später um die
    gelbe Scheibe bis über hundert kaum millimeterbreite Zungen.
  en: >-
    The erect stem with spreading hairs branches into a loose corymb. The light green leaves are
    ovate, stalked and coarsely toothed below, lanceolate and almost entire above. Heads 1.5–2
    cm wide nod in bud and later show up to a hundred or more rays, barely a millimetre broad,
    round a yellow disc.
facts:
  de: >-
    Die auch Feinstrahl genannte Nordamerikanerin kam als Zierpflanze und dringt heute invasiv
    in Magerwiesen ein. Sie bildet Samen ohne Befruchtung. Mähen allein hilft nicht, denn geschnittene
    Pflanzen treiben wieder aus und leben länger.
  en: >-
    This North American arrived as an ornamental and now invades species-rich grassland. It sets
    seed without fertilisation. Mowing alone does not control it, because cut plants sprout again
    and live longer.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual, biennial]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray, plate]
  inflorescence_size: [over_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [hairy]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, ovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [toothed, entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green, yellow_green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [spreading]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, meadow]
  altitude: [colline, montane]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
