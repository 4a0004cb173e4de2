id: 69
scientific_name: Artemisia absinthium
author: L.
synonyms: []
common_names:
  de: Wermut
  de_ch: Echter Wermut
  en: Wormwood
levels: [L2, L3, SILVER]
height_cm: [40, 120]
flowering_months: [7, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: Das ätherische Öl enthält das Nervengift Thujon.
  en: The essential oil contains the neurotoxin thujone.
key_features:
  - organ: leaf
    de: Blätter beidseits seidig graufilzig, mit stumpfen Zipfeln, stark riechend
    en: Leaves silky grey on both sides, blunt-lobed, strongly scented
  - organ: flower
    de: Gelbe, kugelige, nickende Köpfchen in Rispen
    en: Yellow, globular, nodding heads in panicles
morphology:
  de: >-
    Die ganze, am Grund verholzende Pflanze schimmert silbergrau und riecht durchdringend herb.
    Die unteren Blätter sind lang gestielt und zwei- bis dreifach fiederteilig mit stumpflichen,
    2–3 mm breiten Zipfeln. In der reich verzweigten Rispe nicken zahlreiche fast kugelige, 3–4
    mm breite Köpfchen aus gelben Röhrenblüten.
  en: >-
    The whole plant, woody at the base, has a silver-grey sheen and a penetrating, sharp smell.
    The lower leaves are long-stalked and cut two or three times into bluntish lobes 2–3 mm wide.
    Numerous almost globular heads of yellow tubular florets, 3–4 mm across, nod in the much-branched
    panicle.
facts:
  de: >-
    Der Haarfilz schützt vor Sonne und Verdunstung, etwa auf den Trockenhängen des Wallis. Weidevieh
    lässt die Pflanze stehen. Aus den Blättern ausgewaschene Bitterstoffe hemmen das Wachstum
    ihrer Nachbarn.
  en: >-
    The felt protects against sun and water loss, as on the dry slopes of the Valais. Livestock
    leave the plant standing. Bitter compounds washed from its leaves inhibit the growth of its
    neighbours.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [aromatic]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [pale]
  flower_size: [under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [nodding]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, triangular]
  leaf_division: [multiply_divided]
  foliage_type: [feathery, celery_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [felted]
  leaf_color: [gray]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [ruderal, dry_grassland]
  altitude: [colline, montane]
  soil_moisture: [dry]
  soil_reaction: [neutral, calcareous]
  light: [sun]
