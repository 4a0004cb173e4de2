id: 10
scientific_name: Achillea ptarmica
author: L.
synonyms: []
common_names:
  de: Sumpf-Schafgarbe
  de_ch: Sumpf-Schafgarbe
  en: Sneezewort
levels: [SILVER]
height_cm: [30, 80]
flowering_months: [7, 9]
red_list:
  ch: VU
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter ungeteilt, lineal-lanzettlich, fein und scharf gesägt
    en: Leaves undivided, linear-lanceolate, finely and sharply serrate
  - organ: flower
    de: Acht bis 13 weiße Zungen um grauweiße Scheibe
    en: Eight to 13 white rays round a greyish disc
morphology:
  de: >-
    Steif aufrechte, unten kahle Stängel wachsen aus einem kriechenden Rhizom. Die sitzenden,
    etwas glänzenden Blätter sind ungeteilt, nur 3–8 mm breit und dicht mit knorpeligen Sägezähnchen
    besetzt. In der lockeren Doldenrispe stehen 12–17 mm breite Köpfchen mit acht bis dreizehn
    elfenbeinweißen Zungen und schmutzig weißer Scheibe.
  en: >-
    Stiffly erect stems, hairless below, grow from a creeping rhizome. The sessile, slightly glossy
    leaves are undivided, only 3–8 mm wide and closely set with tiny horny teeth. The loose corymb
    holds heads 12–17 mm across with eight to thirteen ivory rays and an off-white disc.
facts:
  de: >-
    Sie zeigt wechselnasse, eher kalkarme Wiesen und Grabenränder an. Der Artname geht auf das
    griechische Wort für Niesen zurück. Gefüllte Gartenformen mit weißen Pompons verwildern gelegentlich
    in Dorfnähe.
  en: >-
    It marks seasonally wet, rather lime-poor meadows and ditch sides. The epithet comes from
    the Greek word for sneezing. Double garden forms with white pompoms occasionally escape near
    villages.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [10_to_20_mm]
  inflorescence: [corymb]
  inflorescence_outline: [plate]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [overlapping]
  involucre_tips: [papery]
  involucre_hairs: [hairy]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [flat]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [wetland]
  altitude: [colline, montane]
  soil_moisture: [damp, wet]
  soil_reaction: [acidic, neutral]
  light: [sun]
