id: 217
scientific_name: Crepis paludosa
author: (L.) Moench
synonyms: []
common_names:
  de: Sumpf-Pippau
  de_ch: Sumpf-Pippau
  en: Marsh Hawk's-beard
levels: [SILVER]
height_cm: [30, 100]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Blätter kahl, buchtig gezähnt, mit spitzen Öhrchen umfassend
    en: Leaves hairless, wavy-toothed, clasping with pointed auricles
  - organ: flower
    de: Hülle mit schwarzen Drüsenhaaren
    en: Involucre with black glandular hairs
  - organ: fruit
    de: Pappus gelblich weiß und brüchig
    en: Pappus yellowish white and brittle
morphology:
  de: >-
    Der hohle, kahle Stängel trägt dünne, unterseits bläuliche Blätter. Die unteren sind verkehrt
    eiförmig mit rückwärts gerichteten Zähnen, die oberen lang zugespitzt und mit spitzen Öhrchen
    umfassend. Wenige gelbe, 2–3 cm breite Köpfe bilden eine lockere Doldenrispe. Ihre Hüllen
    sind schwarz drüsenhaarig, der Pappus ist schmutzig weiß.
  en: >-
    The hollow, hairless stem carries thin leaves that are bluish beneath. The lower are obovate
    with backward-pointing teeth, the upper long-pointed and clasping with sharp auricles. A few
    yellow heads 2–3 cm wide form a loose corymb. Their involucres bear black glandular hairs,
    and the pappus is dirty white.
facts:
  de: >-
    Er zeigt sickernasse Böden in Feuchtwiesen, Quellfluren und Erlenwäldern an. Mit seinem brüchigen,
    gelblichen Pappus bricht er die Regel der Gattung und täuscht ein Habichtskraut vor; die kahlen,
    geöhrten Blätter verraten ihn.
  en: >-
    It indicates seeping ground in wet meadows, flushes and alder woods. Its brittle, yellowish
    pappus breaks the rule of the genus and suggests a hawkweed, but the hairless, eared leaves
    give it away.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [white]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [corymb]
  inflorescence_outline: [spray]
  inflorescence_size: [3_to_10_cm, over_10_cm]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [strap_only]
  involucre_rows: [two_rows]
  involucre_tips: [dark]
  involucre_hairs: [glandular]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [ovate, lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [dandelion_like, oval]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [eared]
  leaf_attachment: [clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [blue_green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [wetland, forest, tall_herbs]
  altitude: [colline, montane, subalpine]
  soil_moisture: [wet, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
