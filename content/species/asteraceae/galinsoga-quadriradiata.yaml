id: 304
scientific_name: Galinsoga quadriradiata
author: Ruiz & Pav.
synonyms: [Galinsoga ciliata]
common_names:
  de: Zottiges Franzosenkraut
  de_ch: Bewimpertes Knopfkraut
  en: Shaggy Soldier
levels: [SILVER]
height_cm: [10, 60]
flowering_months: [5, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
key_features:
  - organ: flower
    de: Winzige Köpfchen mit meist fünf kurzen, dreizähnigen Zungen
    en: Tiny heads, usually with five short, three-toothed rays
  - organ: leaf
    de: Blätter gegenständig, eiförmig, grob gezähnt
    en: Leaves opposite, ovate, coarsely toothed
  - organ: stem
    de: Stängel abstehend zottig, oben drüsig
    en: Stem shaggy with spreading hairs, glandular above
morphology:
  de: >-
    Das reich verzweigte Kraut ist am Stängel dicht abstehend weiß behaart, an den Köpfchenstielen
    auch drüsig. Die gestielten, gegenständigen Blätter sind eiförmig, spitz und grob gezähnt.
    Um die gelbe Scheibe der nur 5–7 mm breiten Köpfchen stehen mit weiten Lücken vier bis fünf
    kurze weiße Zungen. Der Pappus besteht aus Schuppen.
  en: >-
    This much-branched herb has dense, spreading white hairs on the stem and glands on the stalks
    of the heads. The stalked, opposite leaves are ovate, pointed and coarsely toothed. Four or
    five short white rays stand widely spaced round the yellow disc of heads just 5–7 mm across.
    The pappus consists of scales.
facts:
  de: >-
    Der Neophyt aus Mittel- und Südamerika schafft in Gärten und Hackfruchtäckern mehrere Generationen
    im Jahr. Schon der erste Frost lässt ihn schwarz zusammenfallen. Der Name Franzosenkraut erinnert
    an die Ausbreitung einer Schwesterart zur Zeit Napoleons.
  en: >-
    This alien from Central and South America manages several generations a year in gardens and
    root crops. The first frost blackens it. The 'soldier' in its name comes from an English garbling
    of Galinsoga into 'gallant soldier'.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [fibrous]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [5_to_10_mm]
  inflorescence: [cyme]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm]
  flower_count: [6_to_20, over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [up_to_8]
  involucre_rows: [two_rows]
  involucre_tips: [plain]
  involucre_hairs: [glandular]
  receptacle_scales: [present]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [toothed, serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded, tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, glandular]
  stem_branching: [from_base, above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [scales]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [neutral]
  light: [sun]
